/** The password of every seeded account. */
export const PASSWORD = 'levelpitch';

export const LOGINS = {
  player: { email: 'player@levelpitch.test', who: 'Overlap 3, a semi-pro left-back in Spain' },
  physio: { email: 'physio@levelpitch.test', who: 'Hannah Thackray, a physiotherapist' },
  club: { email: 'club@levelpitch.test', who: 'Atlético Ribamar, a verified club' },
  agency: { email: 'agency@levelpitch.test', who: 'Far Post Talent, an unverified agency' },
  guardian: { email: 'guardian@levelpitch.test', who: 'a parent of two young players' },
  academy: { email: 'academy@levelpitch.test', who: 'the academy manager of CD Valdeolmar' },
  moderator: { email: 'moderator@levelpitch.test', who: 'a moderator' },
};
