import {InMemoryTokenStorage} from './fakes/InMemoryTokenStorage';

export function createTestServices() {
  return {
    apiUrl: 'https://api.example.test',
    crashReporter: {setUser: jest.fn(), reportError: jest.fn()},
    tokenStorage: new InMemoryTokenStorage(),
  };
}
