export const taskMutationTypes = {};
