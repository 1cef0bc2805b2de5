/** Each fact that a publisher's note can state, and our sentence for it. */
const NOTE_RULES: [pattern: RegExp, template: string][] = [
  [/Step-free entrance: (.+)\./, 'Step-free entrance: $1.'],
  [/(?:Use|via) (?:the )?((?:[A-Z]|ticket)[^.,]*?) e[mn]trance/, 'Step-free entrance: $1.'],
  [/^(.+) entrance .*unlocked/, 'Step-free entrance: $1.'],
  [/Level access via (.+)/, 'Step-free entrance: $1.'],
  [/Use ([A-Z][\w ]+) for platform \d/, 'Step-free entrance: $1.'],
  [
    /entrance on ([^.]+?) for step-free access to Northern/,
    'Step-free entrance for the Northern line: $1.',
  ],
  [
    /entrance on ([^.]+?) for step-free access to Jubilee/,
    'Step-free entrance for the Jubilee line: $1.',
  ],
  [/interchange[^.]* requires a (\d+)m/, 'A step-free change takes $1 m along the street.'],
  [/exit requires a (\d+)m/, 'The step-free way in and out is $1 m long.'],
  [/steep ramp/, 'The ramps are steep.'],
  [/stairlift.* (\d+)kg/, 'Staff operate a stairlift for manual wheelchairs, up to $1 kg in all.'],
  [/unlock|open exit/, 'The step-free gate may be locked. Call staff from the help point.'],
  [
    /(Long Lane|Moorfields) entrance/,
    'The lifts are at the $1 entrance, which has shorter opening hours.',
  ],
  [
    /leaving the train at (.+?), please travel in the correct carriage/,
    'Only some carriages have a level exit at $1.',
  ],
  [/not always in use/, 'Platforms vary by time of day. Check yours before taking the lift.'],
  [/available on request/, 'Call staff with the button to use it.'],
  [/^Limited capacity/, 'Limited capacity.'],
];

const DOOR_RULES: [pattern: RegExp, template: string][] = [
  [/^\d centre doors on (cars? .+)$/, 'Middle doors of $1'],
  [
    /^(\d) car trains: cars (\d) \((\d).+ and (\d) \((\d).+$/,
    'Door $3 of car $2 or door $5 of car $4, on $1-car trains',
  ],
  [
    /^.*double doors on cars (\d) and (\d).*single doors.*$/,
    'Any double door of car $1 or $2, or a single door where those cars meet',
  ],
];

/** Restates which doors stop at a level access point. */
export function summarizeLevelAccessLocation(location: string | null): string | null {
  if (location === null) return null;
  const rule = DOOR_RULES.find(([pattern]) => pattern.test(location));
  return rule ? location.replace(...rule) : null;
}

/** Reduces free text to the access facts in it. The full network keeps the publisher's words. */
export function summarizeNotes(notes: string[]): string[] {
  const sentences = notes.flatMap((note) =>
    NOTE_RULES.flatMap(([pattern, template]) => {
      const match = pattern.exec(note);
      return match ? [template.replace('$1', () => match[1]?.trim() ?? '')] : [];
    }),
  );
  return [...new Set(sentences)];
}
