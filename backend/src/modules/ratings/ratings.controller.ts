import type { Rating, RideRating } from '@homebell/domain';
import { Body, Controller, Get, Post } from '@nestjs/common';
import { Allow } from '../../common/access/allow.decorator.ts';
import { Caller, type Member } from '../../common/access/caller.decorator.ts';
import { IdParam } from '../../common/input/id-param.decorator.ts';
import { RatingDto } from './rating.dto.ts';
import { presentRating } from './rating.view.ts';
import { Ratings } from './ratings.service.ts';

@Controller('rides/:id/rating')
export class RatingsController {
  constructor(private readonly ratings: Ratings) {}

  @Get()
  @Allow('parent', 'agent')
  async read(@Caller() caller: Member, @IdParam('ride') rideId: string): Promise<RideRating> {
    const rating = await this.ratings.find(caller, rideId);
    return { rating: rating && presentRating(rating) };
  }

  @Post()
  @Allow('parent')
  async give(
    @Caller() parent: Member,
    @IdParam('ride') rideId: string,
    @Body() input: RatingDto,
  ): Promise<Rating> {
    return presentRating(await this.ratings.give(parent, rideId, input));
  }
}
