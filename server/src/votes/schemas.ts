import { z } from 'zod';

export const voteValueSchema = z.enum(['thing', 'nothing']).meta({ id: 'VoteValue' });

export const voteRequestSchema = z.object({ value: voteValueSchema });
