import type {DeviceKind, Protocol} from '../../domain/device';

interface Maker {
  name: string;
  /** How its device names and models begin, where not with `name`. */
  begins?: string;
  /** The vendor protocols that its products, or those it rebadges, may speak. */
  speaks?: Protocol[];
  /** Its MAC prefixes, listed only if its ONVIF endpoints end in the MAC. */
  ouis?: string;
}

const either: Protocol[] = ['dhip', 'sadp'];

const makers: Maker[] = [
  {
    name: 'Hikvision',
    begins: 'i?DS-[2679K]',
    speaks: ['sadp'],
    ouis: '8ce748 b4a382 4419b6 686dbc 4447cc 5850ed 64db8b a4d5c2 e0baad',
  },
  {name: 'HiLook', speaks: ['sadp']},
  {name: 'HiWatch', speaks: ['sadp']},
  {name: 'EZVIZ', speaks: ['sadp']},
  {name: 'Dahua', begins: 'DHI?-|IPC-H[DF]', speaks: ['dhip']},
  {name: 'Amcrest', speaks: ['dhip']},
  {name: 'Imou', speaks: ['dhip']},
  {name: 'Lorex', speaks: either},
  {name: 'Intelbras', speaks: either},
  {name: 'Annke', speaks: either},
  {name: 'Honeywell', speaks: either},
  {name: 'Panasonic', speaks: either, ouis: 'bcc342'},
  {name: 'Bosch', speaks: ['dhip']},
  {name: 'Axis'},
  {name: 'Avigilon'},
  {name: 'Canon'},
  {name: 'Foscam', ouis: 'c4d655'},
  {name: 'Hanwha', begins: 'Wisenet'},
  {name: 'Microdigital', begins: 'MDC-', ouis: '747336'},
  {name: 'Pelco'},
  {name: 'Reolink', ouis: 'ec71db'},
  {name: 'Sony'},
  {name: 'TP-Link', begins: 'TP-IPC|Tapo|VIGI', ouis: 'c006c3 0023cd'},
  {name: 'Uniview', begins: 'UNV', ouis: '48ea63'},
  {name: 'Vivotek'},
  {name: 'Xiongmai'},
];

// One group for each maker, so that one match finds which.
const beginnings = new RegExp(
  makers
    .map(({name, begins}) => `^(${name}${begins ? `|${begins}` : ''})`)
    .join('|'),
  'i',
);
const byName = new Map(makers.map(maker => [maker.name, maker]));
const byOui = new Map(
  makers.flatMap(({name, ouis}) =>
    (ouis?.split(' ') ?? []).map(oui => [oui, name] as const),
  ),
);

/** The known maker that a name or model begins with. */
export const makerIn = (text = ''): string | undefined => {
  const match = beginnings.exec(text);
  return match ? makers[match.indexOf(match[0], 1) - 1].name : undefined;
};

export const makerWithOui = (oui: string) => byOui.get(oui);

/** What unbranded firmware gives as its maker. */
const nobody = /^(private|general|generic|oem|ipc|ipcam|onvif)$/i;

/** A maker as a device states it, in our spelling if we know it. */
export const statedMaker = (text: string | undefined) =>
  text === undefined || nobody.test(text) ? undefined : (makerIn(text) ?? text);

/** Whether a device of that make could answer the protocol; undefined for a make we do not know. */
export const maySpeak = (name: string, protocol: Protocol) => {
  const maker = byName.get(name);
  return maker && (protocol === 'onvif' || !!maker.speaks?.includes(protocol));
};

const kinds: [DeviceKind, RegExp][] = [
  ['recorder', /^i?DS-[789]\d|[NDX]VR|HCVR|recorder/i],
  ['other', /^(DS-K|(DHI?-)?(VT[OH]|AS[CI]))/i],
  ['camera', /^i?DS-2|IPC/i],
];

/** What a model, name or class says that the device is. */
export const kindIn = (text = '') =>
  kinds.find(([, pattern]) => pattern.test(text))?.[0];
