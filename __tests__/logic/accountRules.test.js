import {readServerAddress, serverProblem} from '../../logic/accountRules.js';

test.each([
  [' Sermons.Example.org/ ', 'https://sermons.example.org'],
  ['HTTP://localhost:3000', 'http://localhost:3000'],
  ['https://example.org/Library/', 'https://example.org/Library'],
  ['ftp://example.org', null],
  ['https://name:secret@example.org', null],
  ['two words', null],
  ['', null],
])('reads the server address %j as %j', (typed, address) => {
  expect(readServerAddress(typed)).toBe(address);
});

test('refuses plain HTTP outside development', () => {
  expect(serverProblem('http://example.org', false)).toMatch(/https/);
  expect(serverProblem('http://example.org', true)).toBeNull();
  expect(serverProblem('example.org', false)).toBeNull();
});
