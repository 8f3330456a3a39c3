import type {Protocol} from '../../domain/device';

interface Maker {
  name: string;
  /** Its other brand names. */
  brands?: string;
  /** How its models begin. */
  models?: string;
  /** The vendor protocols that its products, or those it rebadges, may speak. */
  speaks?: Protocol[];
  /** Its MAC prefixes, listed only if its ONVIF endpoints end in the MAC. */
  ouis?: string;
}

const either: Protocol[] = ['dhip', 'sadp'];

const makers: Maker[] = [
  {
    name: 'Hikvision',
    models: 'i?DS-[1-9KP]',
    speaks: ['sadp'],
    ouis: '8ce748 b4a382 4419b6 686dbc 4447cc 5850ed 64db8b a4d5c2 e0baad',
  },
  {name: 'HiLook', speaks: ['sadp']},
  {name: 'HiWatch', speaks: ['sadp']},
  {name: 'EZVIZ', speaks: ['sadp']},
  {name: 'Dahua', models: 'DHI?-|IPC-H[DF]|VT[OH]\\d', speaks: ['dhip']},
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
  {name: 'Hanwha', brands: 'Wisenet', models: '[XQP]N[BDFOPV]-|[XQP]RN-'},
  {name: 'Microdigital', models: 'MDC-', ouis: '747336'},
  {name: 'Milesight'},
  {name: 'Pelco'},
  {name: 'Reolink', models: 'RLC-|RLN\\d', ouis: 'ec71db'},
  {name: 'Sony'},
  {name: 'TP-Link', brands: 'TP-IPC|Tapo|VIGI', ouis: 'c006c3 0023cd'},
  {name: 'Uniview', brands: 'UNV', ouis: '48ea63'},
  {name: 'Vivotek'},
  {name: 'Xiongmai'},
];

// One group for each maker, so that one match finds which. A brand is a whole
// word: people name cameras "Vigilancia" and "Sonya".
const beginnings = new RegExp(
  makers
    .map(
      ({name, brands = name, models}) =>
        `^((?:${name}|${brands})(?![a-z])${models ? `|${models}` : ''})`,
    )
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
const nobody =
  /^(private|general|generic|oem|ipc|ipcam|ip.?camera|onvif|h264|manufacturer)$/i;

/** A maker as a device states it, in our spelling if we know it. */
export const statedMaker = (text: string | undefined) =>
  text === undefined || nobody.test(text) ? undefined : (makerIn(text) ?? text);

/** Whether a device of that make could answer the protocol; undefined for a make we do not know. */
export const maySpeak = (name: string, protocol: Protocol) => {
  const maker = byName.get(name);
  return maker && (protocol === 'onvif' || !!maker.speaks?.includes(protocol));
};
