import type { Address } from '@homebell/domain';

/** Addresses in the sample town. From home to school is about 2.5 km by road, over the river. */
export const LANDMARKS = {
  home: {
    label: '14 Willow Crescent',
    addressText: '14 Willow Crescent, Bellford',
    lat: 52.49957,
    lng: -4.626077,
  },
  otherHome: {
    label: '7 Hazel Grove',
    addressText: '7 Hazel Grove, Bellford',
    lat: 52.49373,
    lng: -4.612827,
  },
  farHome: {
    label: '21 Skylark Rise',
    addressText: '21 Skylark Rise, Bellford',
    lat: 52.514857,
    lng: -4.584648,
  },
  school: {
    label: 'Bellford Primary School',
    addressText: 'Bridge Street, Bellford',
    lat: 52.500687,
    lng: -4.592372,
  },
  otherSchool: {
    label: "St Mary's Academy",
    addressText: 'Priory Road, Bellford',
    lat: 52.505667,
    lng: -4.616497,
  },
  club: {
    label: 'Riverside Swimming Club',
    addressText: 'Mill Lane, Bellford',
    lat: 52.508771,
    lng: -4.599179,
  },
  otherClub: {
    label: 'Orchard Dance Studio',
    addressText: 'Orchard Way, Bellford',
    lat: 52.49186,
    lng: -4.609246,
  },
} satisfies Record<string, Address>;
