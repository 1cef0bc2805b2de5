import type { Topic } from './TopicList';

/** The publishers' licences prescribe these statements, including their years. */
export const DATA_CREDITS: Topic[] = [
  {
    title: 'Timetables, stations, fares and live data',
    paragraphs: [
      'Powered by TfL Open Data. Contains OS data © Crown copyright and database rights 2016 and Geomni UK Map data © and database rights 2019.',
      'Contains public sector information licensed under the Open Government Licence v3.0.',
      'Some service frequencies come from Aubin GB GTFS.',
    ],
  },
  {
    title: 'National Rail',
    paragraphs: [
      'Powered by National Rail Enquiries. Timetable data: Rail Delivery Group, converted by Planar Network.',
    ],
  },
  {
    title: 'Streets, cycle routes and maps',
    paragraphs: [
      '© OpenStreetMap contributors, under the Open Database Licence (ODbL 1.0): openstreetmap.org/copyright.',
      'National Cycle Network © Walk Wheel Cycle Trust.',
      'Contains OS data © Crown copyright and database right 2026.',
    ],
  },
  {
    title: 'Places and postcodes',
    paragraphs: [
      '© OpenStreetMap contributors. GeoNames (geonames.org), under CC BY 4.0.',
      'Contains Ordnance Survey and National Statistics data © Crown copyright and database right 2025. Contains Royal Mail data © Royal Mail copyright and database right 2025.',
    ],
  },
  {
    title: 'Region check',
    paragraphs: ['IP Geolocation by DB-IP (db-ip.com), under CC BY 4.0.'],
  },
];
