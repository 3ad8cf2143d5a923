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
    meaning: 'Pasture growth is slowing',
  },
  {
    code: 'D1',
    label: 'D1 Moderate',
    color: '#FCD37F',
    tone: 'warning',
    meaning: 'Some pasture damage; stock water runs low',
  },
  {
    code: 'D2',
    label: 'D2 Severe',
    color: '#FFAA00',
    tone: 'danger',
    meaning: 'Pasture losses likely; water is short',
  },
  {
    code: 'D3',
    label: 'D3 Extreme',
    color: '#E60000',
    tone: 'danger',
    meaning: 'Major pasture losses and water shortages',
  },
  {
    code: 'D4',
    label: 'D4 Exceptional',
    color: '#730000',
    tone: 'danger',
    meaning: 'Widespread pasture losses; water emergencies',
  },
];
