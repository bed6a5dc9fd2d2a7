/** The details that are filled in, as a report prints them. */
export const listAuthorDetails = ({
  name,
  agency,
  registrationNumber,
  phone,
}) =>
  [
    name,
    agency,
    registrationNumber && `Reg. no. ${registrationNumber}`,
    phone,
  ].filter(Boolean);
