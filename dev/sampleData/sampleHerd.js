export async function seedSampleHerd() {}
