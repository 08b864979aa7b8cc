import express, { type Express } from 'express';
import { pushRelay } from '../push/relay';
import { standIns } from '../standins';
import { site } from './site';

export function playground(): Express {
  return express().disable('x-powered-by').use('/push', pushRelay()).use(standIns()).use(site());
}
