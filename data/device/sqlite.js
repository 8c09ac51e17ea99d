import {openAsync} from '@op-engineering/op-sqlite';
import {tuneConnection} from './tuneConnection.js';

export const openConnection = async (name) =>
  tuneConnection(await openAsync({name}));
