import { pathOfIncomingLink } from '@/device/waysIn';

export const redirectSystemPath = ({ path }) => pathOfIncomingLink(path);
