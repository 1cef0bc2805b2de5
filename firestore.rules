rules_version = '2';

// Every path that is not matched here is denied. Cards, balances, payments, taps, roles and
// feedback are reached only through the functions, which apply the region check.
service cloud.firestore {
  match /databases/{database}/documents {
    match /users/{userId} {
      function isOwner() {
        return request.auth != null && request.auth.uid == userId;
      }

      function isValidNameChange() {
        let name = request.resource.data.name;
        return request.resource.data.diff(resource.data).affectedKeys().hasOnly(['name'])
          && name is string
          && name.size() >= 1
          && name.size() <= 100;
      }

      allow get: if isOwner();
      allow update: if isOwner() && isValidNameChange();
    }
  }
}
