// UNWRITTEN
export const AdBanner = () => null;
