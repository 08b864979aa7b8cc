import express, { type Express } from 'express';

export function playground(): Express {
  return express().disable('x-powered-by');
}
