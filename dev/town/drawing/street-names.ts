const STEMS = `Acorn Alder Anvil Apple Ash Aspen Badger Barley Beech Birch Bluebell Bramble Brewery
  Brook Butter Cedar Chapel Cherry Chestnut Clover Cooper Copper Cowslip Cricket Damson Dove Drover
  Elder Elm Falcon Farrier Fern Finch Fletcher Forge Foxglove Garden Glebe Gorse Granary Hawthorn
  Heather Holly Honey Ivy Juniper Kestrel Kingfisher Lantern Laurel Lavender Lilac Linden Linnet
  Magpie Maple Mason Mulberry Nightingale Oak Otter Paddock Pear Plover Poplar Poppy Potter Primrose
  Quarry Queen Raven Rectory Robin Rosemary Rowan Saddler Saffron Shepherd Sorrel Spring Swallow
  Sycamore Tanner Teasel Thistle Tithe Victoria Violet Walnut Weaver Windmill Wren Yarrow`.split(
  /\s+/,
);

const THROUGH_ENDINGS = ['Street', 'Road', 'Avenue', 'Lane', 'Drive'];
const DEAD_END_ENDINGS = ['Close', 'Gardens', 'Court', 'Place', 'Mews'];

/** Each pass through the stems shifts the endings by one, so no name comes twice. */
export function streetName(index: number, isDeadEnd: boolean): string {
  const endings = isDeadEnd ? DEAD_END_ENDINGS : THROUGH_ENDINGS;
  const stem = (index * 37) % STEMS.length;
  const pass = Math.floor(index / STEMS.length);
  return `${STEMS[stem]} ${endings[(stem + pass) % endings.length]}`;
}
