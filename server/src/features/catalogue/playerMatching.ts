import type { Position } from '@rafters/contracts/football';
import { PLATFORMS } from '@rafters/contracts/linking';
import { groupBy } from 'es-toolkit';
import type { CataloguePlayer } from '../../platforms/nflDataSource';
import type { PlayerDescription } from '../../platforms/seasonData';
import { haveCommonSurname, haveEqualSurnames, haveRelatedFirstNames, parsePlayerName } from './playerNames';

const MIN_PLAYER_AGE = 20;

/** A stored player who has no id on the described player's platform yet. */
export interface MatchCandidate extends Pick<
  CataloguePlayer,
  'name' | 'eligiblePositions' | 'nflTeam' | 'birthDate' | 'rookieYear' | 'listedIds'
> {
  id: string;
}

/** What a described player and a candidate have in common. */
interface Evidence {
  candidateId: string;
  hasSameId: boolean;
  hasOtherId: boolean;
  isOtherGeneration: boolean;
  /** The candidate is known to have entered the NFL by the described season. */
  hasEnteredNfl: boolean;
  hasSameName: boolean;
  hasRelatedFirstName: boolean;
  hasEqualSurnames: boolean;
  hasCommonSurname: boolean;
  hasSamePosition: boolean;
  hasSameTeam: boolean;
  hasSameBirthDate: boolean;
}

/** Strongest first. The first rule that any candidate meets decides. */
const MATCH_RULES: ((evidence: Evidence) => boolean)[] = [
  // A listed id is occasionally another player's, so part of the name must agree.
  ({ hasSameId, hasCommonSurname, hasRelatedFirstName }) =>
    hasSameId && (hasCommonSurname || hasRelatedFirstName),
  ({ hasSameBirthDate, hasCommonSurname, hasRelatedFirstName }) =>
    hasSameBirthDate && hasCommonSurname && hasRelatedFirstName,
  ({ hasSameName, hasSamePosition }) => hasSameName && hasSamePosition,
  // Platforms disagree on the position of fullbacks and converted players.
  ({ hasSameName, hasSameTeam }) => hasSameName && hasSameTeam,
  // Kenny and Kenneth. But Rod is not the Rodney who may have entered the NFL later.
  ({ hasRelatedFirstName, hasEqualSurnames, hasSamePosition, hasEnteredNfl }) =>
    hasRelatedFirstName && hasEqualSurnames && hasSamePosition && hasEnteredNfl,
  // Cropper and Moreno-Cropper.
  ({ hasRelatedFirstName, hasCommonSurname, hasSamePosition, hasSameTeam }) =>
    hasRelatedFirstName && hasCommonSurname && hasSamePosition && hasSameTeam,
];

function isOtherGeneration(player: PlayerDescription, { birthDate, rookieYear }: MatchCandidate): boolean {
  // A player who missed his first season can be listed with the next one as his rookie year.
  if (rookieYear !== null && rookieYear > player.year + 1) return true;
  if (birthDate === null) return false;
  const birthYear = parseInt(birthDate);
  if (player.birthDate !== null && Math.abs(parseInt(player.birthDate) - birthYear) > 1) return true;
  return player.year - birthYear < MIN_PLAYER_AGE;
}

function collectEvidence(player: PlayerDescription, candidate: MatchCandidate): Evidence {
  const name = parsePlayerName(player.name);
  const candidateName = parsePlayerName(candidate.name);
  const idAgreements = PLATFORMS.filter(
    platform => player.listedIds[platform] && candidate.listedIds[platform],
  ).map(platform => player.listedIds[platform] === candidate.listedIds[platform]);
  return {
    candidateId: candidate.id,
    hasSameId: idAgreements.includes(true),
    hasOtherId: idAgreements.includes(false),
    isOtherGeneration: isOtherGeneration(player, candidate),
    hasEnteredNfl: candidate.rookieYear !== null && candidate.rookieYear <= player.year,
    hasSameName: name.fullName === candidateName.fullName,
    hasRelatedFirstName: haveRelatedFirstNames(name, candidateName),
    hasEqualSurnames: haveEqualSurnames(name, candidateName),
    hasCommonSurname: haveCommonSurname(name, candidateName),
    hasSamePosition: player.position !== null && candidate.eligiblePositions.includes(player.position),
    hasSameTeam: player.nflTeam !== null && player.nflTeam === candidate.nflTeam,
    hasSameBirthDate: player.birthDate !== null && player.birthDate === candidate.birthDate,
  };
}

/** Another listed id marks a namesake, unless everything else agrees, in which case the listed id is wrong. */
function isNamesake(evidence: Evidence): boolean {
  if (evidence.hasSameId) return false;
  const isOtherwiseEqual =
    evidence.hasSameName && evidence.hasSamePosition && (evidence.hasSameTeam || evidence.hasSameBirthDate);
  return evidence.isOtherGeneration || (evidence.hasOtherId && !isOtherwiseEqual);
}

/** Of several matches, only the team can single one out. A platform's team can be years out of date, so it never excludes one. */
function selectCertainMatch<Match extends Evidence>(matches: Match[]): Match | undefined {
  const rule = MATCH_RULES.find(isMet => matches.some(isMet));
  const bestMatches = rule ? matches.filter(rule) : [];
  const certainMatches =
    bestMatches.length > 1 ? bestMatches.filter(match => match.hasSameTeam) : bestMatches;
  return certainMatches.length === 1 ? certainMatches[0] : undefined;
}

/** Every rule needs a common surname or id, and a team defence is identified by its franchise. */
function listIndexKeys(
  player: PlayerDescription | MatchCandidate,
  position: Position | null | undefined,
): string[] {
  if (position === 'DEF') return [`defense:${player.nflTeam}`];
  const idKeys = Object.entries(player.listedIds).map(([platform, id]) => `${platform}:${id}`);
  return [...parsePlayerName(player.name).surnames, ...idKeys];
}

function createCandidateSearch(
  candidates: MatchCandidate[],
): (player: PlayerDescription) => MatchCandidate[] {
  const candidatesByKey = new Map<string, MatchCandidate[]>();
  for (const candidate of candidates) {
    for (const key of listIndexKeys(candidate, candidate.eligiblePositions[0]))
      candidatesByKey.set(key, [...(candidatesByKey.get(key) ?? []), candidate]);
  }
  return player => [
    ...new Set(listIndexKeys(player, player.position).flatMap(key => candidatesByKey.get(key) ?? [])),
  ];
}

/** Returns the candidate's id by external id, for those of one platform's `players` that are certainly a candidate. */
export function matchPlayers(
  players: PlayerDescription[],
  candidates: MatchCandidate[],
): Map<string, string> {
  const findCandidates = createCandidateSearch(candidates);
  const candidateIds = new Map<string, string>();
  const matches: (Evidence & { externalId: string })[] = [];

  for (const player of players) {
    if (player.position === 'DEF') {
      const [defense] = findCandidates(player);
      if (defense) candidateIds.set(player.id, defense.id);
      continue;
    }
    const evidence = findCandidates(player).map(candidate => collectEvidence(player, candidate));
    const match = selectCertainMatch(evidence.filter(item => !isNamesake(item)));
    if (match) matches.push({ ...match, externalId: player.id });
  }

  // Namesakes on the platform can match the same candidate.
  for (const competingMatches of Object.values(groupBy(matches, match => match.candidateId))) {
    const match = selectCertainMatch(competingMatches);
    if (match) candidateIds.set(match.externalId, match.candidateId);
  }
  return candidateIds;
}
