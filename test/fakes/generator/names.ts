const splitNames = (text: string) => text.split(',').map(name => name.trim());

export const FIRST_NAMES = splitNames(`
  Amari, Andre, Beau, Bryce, Caleb, Cam, Carter, Cedric, Cole, D'Andre, Dante, Darius, Deshawn, Devin, Dorian, Eli, Emmett,
  Ezra, Felix, Gabe, Grady, Hollis, Isaiah, Ja'Kobi, Jalen, Jamal, Jaxon, Jonah, José, Kai, Keenan, Kendrick, Landon, Levi,
  Luca, Malik, Marcus, Mateo, Micah, Miles, Nico, Nolan, Omar, Quentin, Rashad, Reggie, René, Rhett, Roman, Silas, T.J.,
  Tariq, Terrell, Theo, Tobias, Trey, Tyrell, Wes, Xavier, Zane`);

export const LAST_NAMES = splitNames(`
  Abernathy, Adeyemi, Alcott, Ashford, Bannister, Beaumont, Bellamy, Blackwood, Boudreaux, Bramlett, Calloway, Castañeda,
  Colquist, Crenshaw, Dandridge, Delacroix, Driscoll, Dunleavy, Eastwick, Ellery, Fairbanks, Faulkner, Fontaine, Gallagher,
  Gatewood, Granger, Hairston, Halloran, Hargrove, Hawthorne, Holloway, Ibarra, Ingersoll, Jessup, Kamaka, Kessler, Kincannon,
  Lachance, Langford, Larkin, Lockhart, Maddox, Marchetti, McAllister, Merriweather, Montoya, Navarro, Northcutt, O'Rourke,
  Okafor, Overstreet, Pemberton, Prescod, Quarles, Radcliffe, Redfern, Rourke-Hill, Saldaña, Sinclair, St. Clair, Stallings,
  Sutherland, Tafoya, Thibault, Tillery, Tuiasoa, Underhill, Valcourt, Vandiver, Wakefield, Westbury, Whitlock, Winslett,
  Wolcott, Yarbrough, Youngblood, Zamora, Zeller`);

export const TEAM_NAMES = splitNames(`
  Fourth & Long, Waiver Wolves, Red Zone Royals, Bench Mob, Hail Marys, Pylon Pirates, Two Minute Drill, Flea Flickers,
  Garbage Time, Sunday Scaries, Bye Week Blues, Pocket Presence, Audible Chaos, Goal Line Stand, Shotgun Wedding,
  Coffin Corner, Nickel & Dime, Play Action Heroes, The Hot Routes, Blitz Krieg Bop, Onside Optimists, Victory Formation,
  Pancake House, Hurry Up Offense, Chain Gang, Icing the Kicker, Pick Six Appeal, Neutral Zone, Jet Sweepers, Hard Count,
  Fair Catch Club, Monday Miracles`);
