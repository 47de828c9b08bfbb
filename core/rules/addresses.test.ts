import { expect, test } from 'vitest';
import { isEncryptedOrLocal } from './addresses';

test.each(['https://staff.example.com', 'http://localhost:8080', 'http://127.0.0.1/', 'http://[::1]:3000'])(
  '%s may be the backend',
  (url) => {
    expect(isEncryptedOrLocal(url)).toBe(true);
  },
);

test.each([
  '',
  'staff.example.com',
  'http://staff.example.com',
  'http://localhost.example.com',
  'http://localhost:80@example.com',
  'http://127.0.0.1.example.com',
])('%j may not', (url) => {
  expect(isEncryptedOrLocal(url)).toBe(false);
});
