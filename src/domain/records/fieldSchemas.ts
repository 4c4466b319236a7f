// The values that several records have.
import { z } from 'zod';

export const MIN_CCT_K = 2700;
export const MAX_CCT_K = 6500;

export const idSchema = z.string().min(1).max(80);
/** 16 bytes as lower-case hex. */
export const hex16Schema = z.string().regex(/^[0-9a-f]{32}$/);
/** Milliseconds since the Unix epoch. */
export const timestampSchema = z.int().min(0).max(Date.UTC(9999, 0));
export const uint16Schema = z.int().min(0).max(0xffff);
export const keyIndexSchema = z.int().min(0).max(0xfff);
export const unicastAddressSchema = z.int().min(1).max(0x7fff);
export const elementIndexSchema = z.int().min(0).max(254);
export const groupAddressSchema = z.int().min(0xc000).max(0xfeff);
/** Percent of Light Lightness Actual, which is perceptual: light output is its square. */
export const levelSchema = z.int().min(0).max(100);
export const cctSchema = z.int().min(MIN_CCT_K).max(MAX_CCT_K);
export const timeOfDaySchema = z.string().regex(/^([01]\d|2[0-3]):[0-5]\d$/);
/** Bit 0 is Monday. */
export const weekdaysSchema = z.int().min(1).max(0x7f);
/** Bit 0 is January. */
export const monthsSchema = z.int().min(1).max(0xfff);
/** A hash of what a result depends on. */
export const fingerprintSchema = z.string().max(64);
/** `switchAndDim` publishes both the OnOff Client and the Level Client of the button. */
export const buttonActionSchema = z.enum([
  'toggle',
  'on',
  'off',
  'dimUp',
  'dimDown',
  'switchAndDim',
  'recall',
]);
