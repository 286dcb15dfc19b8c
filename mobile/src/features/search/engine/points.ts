/** The evidence that orders the matches of the `words` tier. */
export const Points = {
  /** The term has the query word. */
  termWord: 10,
  /** The term has a synonym of the query word. */
  synonym: 8,
  /** The term has a word of the query that needs no explanation, such as "usato". */
  neutralWord: 2,
  /** The term has a word that the query lacks. */
  missingTermWord: -3,
  /** The query and the term have the same head. */
  head: 8,
  /** The query word selects a case of the item. */
  caseWord: 9,
  /** Another term of the item has the query word, or the word is the item's container. */
  itemWord: 7,
  /** The query word cannot change the answer. */
  compatibleWord: 3,
} as const;
