export const formatAddress = ({ address, town, postcode }) =>
  [address, [town, postcode].filter(Boolean).join(' ')].filter(Boolean).join(', ');
