export const ABOUT_SECTIONS = [
  {
    title: 'What Ferrule is not',
    paragraphs: [
      'Ferrule is a planning, inventory and arithmetic tool only. It does not identify paints from images, guarantee color matches, or prescribe airbrush or chemical handling.',
      'It does not replace product labels, ventilation, protective equipment (PPE), tool care or your own testing. Every predicted color is an estimate: confirm it on primed plastic.',
    ],
  },
  {
    title: 'Privacy',
    paragraphs: [
      'Ferrule has no account, ads, analytics, tracking or subscription. It collects nothing and never uses the network. It sees only the photos and files that you pick.',
      'Your records and photos are stored on this phone. Exports and backups go only where you send them, and are not encrypted.',
      'Your phone can copy them too, under its own settings. An iPhone includes them in its iCloud and computer backups. Android leaves them out of its cloud backup. Both can move them to a new phone.',
    ],
  },
  {
    title: 'Paint catalog',
    paragraphs: [
      'The catalog comes from miniature-paints by Ben Kelly, under the MIT license. It dates from 2022, and its swatches are approximate.',
      'Brand and paint names belong to their makers, who have no connection with Ferrule.',
    ],
  },
];
