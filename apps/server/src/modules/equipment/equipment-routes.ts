import { z } from 'zod';
import type { ServerContext } from '../../context';
import { CompanyRepository, matchIds } from '../../database/company-repository';
import type { App } from '../../http/app';
import { HttpError } from '../../http/http-error';
import { getRowSchema, idParamsSchema } from '../../http/schemas';

export function registerEquipmentRoutes(app: App, { database }: ServerContext): void {
  app.get(
    '/equipment/:id/placements',
    {
      schema: {
        summary: "List a unit's placements on every job, including closed jobs",
        params: idParamsSchema,
        response: { 200: z.object({ placements: z.array(getRowSchema('placements')) }) },
      },
    },
    async ({ member, params }) => {
      const repository = new CompanyRepository(database, member.companyId);
      if (!(await repository.getRow('equipment', params.id))) {
        throw new HttpError('not_found', `equipment ${params.id} does not exist`);
      }
      const placements = await repository.findRows(
        'placements',
        matchIds('equipment_id', [params.id]),
      );
      return { placements };
    },
  );
}
