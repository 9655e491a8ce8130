import { Reflector } from '@nestjs/core';

/** Gives a route a rate limit of its own, under this name, that other requests can't use up. */
export const CountedApart = Reflector.createDecorator<string>();
