import { type Blob, curveThrough, type Point } from './geometry.ts';

export interface Street {
  name: string;
  highway: 'primary' | 'secondary' | 'tertiary' | 'residential';
  line: Point[];
  oneWay?: boolean;
}

export const TOWN_NAME = 'Bellford';

/** Reads "x,y x,y …". Streets meet wherever they name the same point. */
const curve = (points: string) =>
  curveThrough(points.split(' ').map((point) => point.split(',').map(Number) as Point));

const street = (highway: Street['highway'], name: string, points: string): Street => ({
  highway,
  name,
  line: curve(points),
});

const blob = (name: string, centre: Point, radius: number): Blob & { name: string } => ({
  name,
  centre,
  radius,
});

export const RIVER = curve(
  '-1100,3400 -600,2600 -520,1900 -150,1400 -250,900 100,450 250,0 150,-450 400,-900 850,-1250 900,-1800 1400,-2500 1500,-3400',
);

export const RAILWAY = curve('-4200,-1900 -2700,-1400 -1800,-1190 -1100,-1200 -420,-1170');

export const MAIN_STREETS: Street[] = [
  street('primary', 'High Street', '-300,-40 -750,-20 -1150,100'),
  street('primary', 'Bridge Street', '-300,-40 0,-20 250,0 550,20 850,80'),
  street('primary', 'Westgate Road', '-1150,100 -1700,260 -2200,200 -2650,400'),
  street('primary', 'Eastfield Road', '850,80 1250,60 1650,-150 2150,-120 2600,-380'),
  street('secondary', 'Priory Road', '-1150,100 -1120,500 -850,850'),
  street('secondary', 'Mill Lane', '-850,850 -550,870 -250,900 100,1020 500,1000'),
  street('secondary', 'Beacon Hill', '850,80 800,620 500,1000'),
  street('secondary', 'Station Road', '-300,-40 -420,-400 -450,-850 -300,-1300 -500,-1900'),
  street('tertiary', 'Orchard Way', '-1150,100 -1330,-250 -1250,-650 -850,-880 -450,-850'),
  street('tertiary', 'Church Street', '-300,-40 -380,300 -620,560 -850,850'),
  street('tertiary', 'Heath Road', '-850,850 -1100,1200 -1150,1550 -1500,1950'),
  street('tertiary', 'Larkhill Road', '500,1000 850,1300 1350,1350 1800,1750'),
  street('tertiary', 'Meadow Road', '850,80 880,-330 1200,-650 1550,-550 1650,-150'),
  street('tertiary', 'Kiln Road', '800,620 1300,680 1650,350 1650,-150'),
  street('residential', 'Willow Crescent', '-1700,260 -1750,-30 -1600,-240 -1330,-250'),
  street('residential', 'Hazel Grove', '-850,-880 -830,-620 -660,-450 -420,-400'),
  street('residential', 'Skylark Rise', '850,1300 900,1560 1170,1620 1350,1350'),
  { ...street('residential', 'Market Street', '-750,-20 -660,-250 -420,-400'), oneWay: true },
  { ...street('residential', 'Bell Lane', '-380,300 -120,240 0,-20'), oneWay: true },
];

export const TOWN_CENTRE = blob(TOWN_NAME, [-400, 30], 680);

export const SUBURBS = [
  blob('Westgate', [-1650, 120], 640),
  blob('Priory Heath', [-950, 980], 500),
  blob('Orchards', [-750, -720], 560),
  blob('Bridge End', [780, 250], 580),
  blob('Larkhill', [900, 1280], 500),
  blob('Eastfield', [1650, -230], 620),
];

export const PARKS = [
  blob('Jubilee Park', [-800, 330], 190),
  blob('Eastfield Green', [1240, -290], 170),
  blob('Orchard Gardens', [-1060, -480], 120),
  blob('Beacon Common', [1220, 360], 210),
];

export const PONDS = [blob('Swan Pond', [-850, 260], 50), blob('Kiln Lake', [1950, 780], 190)];

export const WOODS = [
  blob('Priory Wood', [-1750, 1080], 370),
  blob('Foxley Copse', [200, -1400], 330),
  blob('Kiln Wood', [2350, 560], 260),
  blob('Mill Spinney', [160, 1650], 230),
  blob('Long Covert', [-1950, -780], 270),
  blob('Heron Wood', [1600, -1250], 300),
];
