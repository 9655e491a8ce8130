import { Logger } from '@nestjs/common';
import { vi } from 'vitest';

/** For a test that causes a failure on purpose. */
export const silenceLogs = () => vi.spyOn(Logger, 'error').mockReturnValue();
