import express, { type Express } from 'express';
import { pushRelay } from '../push/relay';

export function playground(): Express {
  return express().disable('x-powered-by').use('/push', pushRelay());
}
