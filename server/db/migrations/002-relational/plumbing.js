export const replaces = {};

export async function up() {}
