import { pickCyclic } from './sequences';

/** Central Suzhou. The demo customers lie within 45 km of it. */
export const DEMO_CENTER = { lat: 31.3, lng: 120.62 };

const KM_PER_DEGREE = 111.2;
const GOLDEN_ANGLE = Math.PI * (3 - Math.sqrt(5));
const REGIONS = ['Suzhou Industrial Park', 'Wuzhong', 'Xiangcheng', 'Kunshan', 'Wujiang'];

const COMPANY_NAMES = [
  'Acme Metal',
  'Harbor Foods',
  'Delta Textiles',
  'Orion Glass',
  'Lakeside Pharma',
  'Summit Plastics',
  'Redwood Furniture',
  'Nova Electronics',
  'Yangtze Delta Precision Bearing and Transmission Works, Ltd.',
  'Bluewater Bottling',
  '苏州精密机械有限公司',
  'Ironbridge Castings',
  'Pinecrest Paper',
  'Vega Auto Parts',
  'Golden Grain Mills',
  'Kühler & Söhne',
  'Meridian Packaging',
  'Silverline Cables',
  'Taihu Dairy',
  'Crestview Ceramics',
  'Falcon Tyres',
  'Evergreen Solar',
  'Keystone Fasteners',
  'Lotus Cosmetics',
  'Northgate Brewing',
  'Quartz Optics',
  'Riverbend Printing',
  'Sterling Tools',
  'Unity Coatings',
  'Willow Garments',
  'Zenith Batteries',
  'Amber Adhesives',
  'Beacon Lighting',
  'Cobalt Moulds',
  'Dune Cement',
  'Ember Forge',
  'Granite Elevators',
  'Heron Shipfitting',
  'Indigo Dyeworks',
  'Juniper Medical',
];

export const DEMO_CUSTOMERS = COMPANY_NAMES.map((companyName, index) => {
  // A spiral puts customers inside each of Nearby's radii.
  const distanceKm = 0.7 + 44 * (index / COMPANY_NAMES.length) ** 1.7;
  const northKm = distanceKm * Math.cos(index * GOLDEN_ANGLE);
  const eastKm = distanceKm * Math.sin(index * GOLDEN_ANGLE);
  return {
    companyName,
    contactPhone: `+86 512 5550 ${1000 + index * 137}`,
    region: pickCyclic(REGIONS, index),
    owner: pickCyclic(['sales', 'sales', 'secondSales'] as const, index),
    engineer: pickCyclic(['engineer', 'secondEngineer'] as const, index),
    lat: DEMO_CENTER.lat + northKm / KM_PER_DEGREE,
    lng: DEMO_CENTER.lng + eastKm / (KM_PER_DEGREE * Math.cos((DEMO_CENTER.lat * Math.PI) / 180)),
  };
});
