/** The prefix of every query that a friendship or block change affects. */
export const RELATIONSHIPS_QUERY_KEY = ["account", "relationships"] as const;
