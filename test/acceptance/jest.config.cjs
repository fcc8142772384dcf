module.exports = {
  ...require('../phone/jest.config.cjs'),
  testMatch: ['<rootDir>/test/acceptance/*.test.{ts,tsx}'],
};
