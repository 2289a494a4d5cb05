import { findTowns } from '@/services/places/towns';
import { createGazetteer } from '@/services/venues/gazetteer';
import { createNodeBundle } from '../../dev/node/files';

const gazetteer = createGazetteer(createNodeBundle());

/** Gives the journal's places their towns, from the real gazetteer. */
export const nameTowns = core =>
  findTowns({ ...core, device: { ...core.device, gazetteer } });
