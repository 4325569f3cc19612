import bcrypt from 'bcryptjs';

export const hash = ({ password, cost }) => bcrypt.hashSync(password, cost);

export const matches = ({ password, stored }) =>
  bcrypt.compareSync(password, stored) && !bcrypt.truncates(password);
