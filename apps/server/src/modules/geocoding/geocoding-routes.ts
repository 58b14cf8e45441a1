import { geocodeQuerySchema, geocodeResponseSchema } from '@drying/protocol/geocode';
import type { ServerContext } from '../../context';
import type { App } from '../../http/app';
import { HttpError } from '../../http/http-error';

export function registerGeocodingRoutes(app: App, context: ServerContext): void {
  const geocoder = context.createGeocoder(context.database);

  app.get(
    '/geocode',
    {
      schema: {
        summary: 'Find the coordinates of a US address',
        description: 'ZIP code and city positions are from GeoNames (geonames.org), CC BY 4.0.',
        querystring: geocodeQuerySchema,
        response: { 200: geocodeResponseSchema },
      },
    },
    async ({ query }) => {
      const result = await geocoder.geocode(query.address);
      if (result !== null) return result;
      throw new HttpError(
        'not_found',
        'address must end in a known US ZIP code, or in a known city and its state',
      );
    },
  );
}
