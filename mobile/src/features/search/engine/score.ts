/** The score components that order the matches of the `words` tier. */
export const Score = {
  /** The term has the query word. */
  termWord: 10,
  /** The term has a synonym of the query word. */
  synonym: 8,
  /** The term has a neutral word of the query, or a related material: "vimini" for "legno". */
  relatedWord: 2,
  /** The term has a word that the query lacks. */
  missingTermWord: -3,
  /** The query and the term have the same head. */
  head: 8,
  /** Per list entry before the one that the term names: "riviste" in "giornali e riviste". */
  laterListEntry: -1,
  /** The query word selects a case of the item. */
  caseWord: 9,
  /** Another term of the item has the query word, or the word is the item's container. */
  itemWord: 7,
  /** The query word cannot change the answer. */
  compatibleWord: 3,
  /** The result contradicts a qualifier, or sends something dangerous to an ordinary stream. */
  conflict: -8,
  /** The result sends a dangerous item to a kerbside bin. Outweighs `head`, so that item wins. */
  unsafeStream: -24,
} as const;
