/** Sign in with one of these addresses; the code appears in the terminal and on the preview page. */
export const TEST_LOGINS = {
  commissioner: { email: 'commissioner@rafters.test', description: 'Runs Sunday Syndicate' },
  member: { email: 'member@rafters.test', description: 'Manages Waiver Wolves' },
  guest: { email: 'guest@rafters.test', description: 'Invited, with no team yet' },
  newUser: { email: 'new@rafters.test', description: 'No name and no leagues' },
};
