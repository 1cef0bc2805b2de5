import {
  booleanColumn,
  defineTable,
  idColumn,
  latColumn,
  lonColumn,
  textColumn,
  type RowOf,
} from '../tables';
import { categoryColumn } from './categories';

export const pointColumns = { name: idColumn, lat: latColumn, lon: lonColumn };

export const placesTable = defineTable('places.csv', {
  ...pointColumns,
  category: categoryColumn,
  /** The nearest named area and postcode district: "Bankside, SE1". */
  locality: textColumn,
  /** Other names and the borough. */
  keywords: textColumn,
  /** Wikidata or GeoNames lists it. */
  isNotable: booleanColumn,
});
export type PlaceRow = RowOf<typeof placesTable>;

export const streetsTable = defineTable('streets.csv', {
  ...pointColumns,
  locality: textColumn,
  keywords: textColumn,
  /** A classified road. */
  isMain: booleanColumn,
});
export type StreetRow = RowOf<typeof streetsTable>;

/** Districts, sectors and units. */
export const postcodesTable = defineTable('postcodes.csv', pointColumns);
export type PointRow = RowOf<typeof postcodesTable>;
