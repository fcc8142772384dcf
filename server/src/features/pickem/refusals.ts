import { ApiError } from '../../http/apiError';

export function createPickLockedError(): ApiError {
  return new ApiError(409, 'pick_locked', 'Pick locked');
}

/** Returns the element of `choices` that equals `input` in any letter case, or throws a 400. */
export function requireChoice(choices: string[], input: string): string {
  const choice = choices.find(candidate => candidate.toLowerCase() === input.toLowerCase());
  if (choice === undefined) throw new ApiError(400, 'invalid_choice', "That isn't one of the choices.");
  return choice;
}
