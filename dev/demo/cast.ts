import type { Role, Vehicle } from '@homebell/domain';
import type { Looks } from './portrait.ts';

export interface Person {
  role: Role;
  name: string;
  phone: string;
}

export interface DemoDriver extends Person {
  vehicle: Vehicle;
  looks: Looks;
  ratings: { starsTotal: number; ratingCount: number };
}

/** From the range that Ofcom keeps for fiction. */
const phone = (ending: string) => `+447700900${ending}`;

const SKIN = { pale: '#F6D3B8', olive: '#DDAE83', brown: '#B97E55', dark: '#86563A' };
const HAIR = { black: '#221A17', brown: '#5B3A24', auburn: '#A2502A', grey: '#8E939C' };
const OUTFITS = {
  indigo: { clothes: '#4F46E5', backdrop: '#E0E4FF' },
  teal: { clothes: '#0F766E', backdrop: '#CFF2EC' },
  amber: { clothes: '#D97706', backdrop: '#FEF0C3' },
  plum: { clothes: '#86398F', backdrop: '#F5E0F7' },
  navy: { clothes: '#1E3A5F', backdrop: '#D9EAFB' },
};

function driver(name: string, ending: string, car: string, looks: Looks): DemoDriver {
  const [make = '', model = '', plate = ''] = car.split(', ');
  // Any figures would do that differ from driver to driver and average about 4.8.
  const ratingCount = 17 * name.length;
  const ratings = { ratingCount, starsTotal: 5 * ratingCount - 30 };
  return {
    role: 'driver',
    name,
    phone: phone(ending),
    vehicle: { make, model, plate, seats: 4 },
    looks,
    ratings,
  };
}

export const PARENT: Person = { role: 'parent', name: 'Maya Evans', phone: phone('001') };

/** Left for a person to drive. */
export const DRIVER = driver('Sam Okafor', '002', 'Toyota, Corolla, HB24 SAM', {
  hairstyle: 'crop',
  hair: HAIR.black,
  skin: SKIN.dark,
  beard: true,
  ...OUTFITS.teal,
});

export const AGENT: Person = { role: 'agent', name: 'Jo Price', phone: phone('003') };

/** Waits in the console for approval. */
export const APPLICANT = driver('Nadia Rahman', '004', 'Honda, Jazz, HB72 NRA', {
  hairstyle: 'bun',
  hair: HAIR.brown,
  skin: SKIN.brown,
  glasses: true,
  ...OUTFITS.plum,
});

/** The parent's, to support. With its fixed id, a restart doesn't ask it again. */
export const QUESTION = {
  id: '5d1c0b52-7a3e-4f68-9b24-c81e6f0a3d97',
  text: 'Nia has taken up the cello. Will there be room for it in the car on Wednesdays?',
};

/** The parent's, of the first day's rides. The last ride is left for a person to rate. */
export const RATINGS = [
  { stars: 5, comment: 'Waited until Ari was through the gate. Thank you!' },
  { stars: 4 },
  { stars: 5, comment: 'Ari came home full of stories.' },
];

export const LOGINS = [
  { person: PARENT, about: 'Has two children, each with a school package' },
  { person: DRIVER, about: 'Go online, and offers come to you first' },
  { person: AGENT, about: 'Signs in to the support console' },
].map(({ person: { role, name, phone }, about }) => ({ role, name, phone, about }));

export const SIMULATED_DRIVERS = [
  driver('Priya Nair', '101', 'Kia, Niro, HB73 KNR', {
    hairstyle: 'long',
    hair: HAIR.black,
    skin: SKIN.brown,
    ...OUTFITS.plum,
  }),
  driver('Tom Hughes', '102', 'Skoda, Octavia, HB22 TWH', {
    hairstyle: 'fringe',
    hair: HAIR.auburn,
    skin: SKIN.pale,
    beard: true,
    ...OUTFITS.navy,
  }),
  driver('Grace Mensah', '103', 'Toyota, Prius, HB71 GME', {
    hairstyle: 'bun',
    hair: HAIR.black,
    skin: SKIN.dark,
    ...OUTFITS.amber,
  }),
  driver('Dafydd Llewellyn', '104', 'Ford, Focus, HB23 DLL', {
    hairstyle: 'crop',
    hair: HAIR.grey,
    skin: SKIN.pale,
    glasses: true,
    ...OUTFITS.teal,
  }),
  driver('Elena Rossi', '105', 'Nissan, Leaf, HB74 ERO', {
    hairstyle: 'long',
    hair: HAIR.brown,
    skin: SKIN.olive,
    glasses: true,
    ...OUTFITS.indigo,
  }),
  driver('Yusuf Demir', '106', 'Hyundai, Kona, HB25 YDE', {
    hairstyle: 'curls',
    hair: HAIR.black,
    skin: SKIN.olive,
    beard: true,
    ...OUTFITS.navy,
  }),
];

export const CHILDREN = [
  {
    name: 'Ari Evans',
    age: 8,
    notes: 'Has a booster seat. Please wait until he is through the gate.',
    looks: { hairstyle: 'curls', hair: HAIR.brown, skin: SKIN.olive, ...OUTFITS.indigo },
    school: 'school',
    plan: { period: 'monthly', amTime: '07:50', pmTime: '15:15' },
  },
  {
    name: 'Nia Evans',
    age: 12,
    notes: 'Brings a cello on Wednesdays.',
    looks: { hairstyle: 'bunches', hair: HAIR.black, skin: SKIN.brown, ...OUTFITS.amber },
    school: 'otherSchool',
    plan: {
      period: 'weekly',
      amTime: '08:10',
      pmTime: '15:40',
      dayTimes: [{ weekday: 3, pmTime: '16:45' }],
    },
  },
] as const;
