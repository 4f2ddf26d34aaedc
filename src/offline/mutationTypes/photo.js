export const photoMutationTypes = {};
