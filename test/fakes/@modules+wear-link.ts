import { WearDataLayer } from '../wearDataLayer';

export const dataLayer = new WearDataLayer();

export const wearLink = dataLayer.linkOf('phone');

beforeEach(() => dataLayer.reset());
