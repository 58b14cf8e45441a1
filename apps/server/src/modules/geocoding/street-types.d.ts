/** The street suffixes of USPS Publication 28. */
declare module 'street-types' {
  const streetTypes: { suffix: string; abbrs: string[]; standardAbbr: string }[];
  export default streetTypes;
}
