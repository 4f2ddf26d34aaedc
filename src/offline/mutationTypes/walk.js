export const walkMutationTypes = {};
