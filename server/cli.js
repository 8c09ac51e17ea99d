#!/usr/bin/env node
import {buildApp} from './app.js';
import {openDatabase} from './database/openDatabase.js';
import {readSettings} from './settings.js';

const settings = readSettings(process.env);
const app = await buildApp({settings, db: await openDatabase(settings)});
const url = await app.listen({port: settings.port, host: settings.host});
console.log(`Sermon Library is running at ${url}`);
