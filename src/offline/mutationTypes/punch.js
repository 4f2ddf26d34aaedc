export const punchMutationTypes = {};
