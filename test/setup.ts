import fc from 'fast-check';
import { sqliteControl } from './stand-ins/expo-sqlite-native';

// A fixed seed makes a failure repeat. Set SEED to explore others.
fc.configureGlobal({ seed: Number(process.env.SEED ?? 20260610) });

afterEach(() => sqliteControl.wipe());
