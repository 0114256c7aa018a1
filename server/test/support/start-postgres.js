import { throwawayPostgres } from '../../../scripts/lib/postgres.mjs';

export default async function startPostgres(project) {
  const postgres = await throwawayPostgres({ flush: false });
  project.config.env = { ...project.config.env, TEST_POSTGRES_URL: postgres.url };
  return postgres.remove;
}
