/** The classes of the U.S. Drought Monitor from best to worst, in the colours of its maps. */
export const DROUGHT_CLASSES = [
  {
    code: 'None',
    label: 'No drought',
    color: '#D3DBE5',
    tone: 'action',
    meaning: 'No part of the county is rated dry',
  },
  {
    code: 'D0',
    label: 'D0 Abnormally dry',
    color: '#FFF066',
    tone: 'warning',
    meaning: 'Dry enough to slow the grass',
  },
  {
    code: 'D1',
    label: 'D1 Moderate',
    color: '#FCD37F',
    tone: 'warning',
    meaning: 'Dry enough to hurt pasture and stock water',
  },
  {
    code: 'D2',
    label: 'D2 Severe',
    color: '#FFAA00',
    tone: 'danger',
    meaning: 'Pasture losses and short water are likely',
  },
  {
    code: 'D3',
    label: 'D3 Extreme',
    color: '#E60000',
    tone: 'danger',
    meaning: 'Expect major pasture losses and short water',
  },
  {
    code: 'D4',
    label: 'D4 Exceptional',
    color: '#730000',
    tone: 'danger',
    meaning: 'Expect failed pasture and water emergencies',
  },
];
