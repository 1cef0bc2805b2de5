export interface TestLogin {
  email: string;
  password: string;
  name: string;
  description: string;
}

export const COMMUTER_LOGIN: TestLogin = {
  email: 'commuter@example.com',
  password: 'alight-test',
  name: 'Test Commuter',
  description: 'three cards, a Travelcard and eight weeks of journeys',
};

export const EMPTY_LOGIN: TestLogin = {
  email: 'empty@example.com',
  password: 'alight-test',
  name: 'Test Newcomer',
  description: 'no cards',
};
