import { type Address, MAX_PLACES, type Page } from '@homebell/domain';
import { Controller, Get, Query } from '@nestjs/common';
import { Allow } from '../../common/access/allow.decorator.ts';
import { Caller, type Member } from '../../common/access/caller.decorator.ts';
import { onlyPage } from '../../common/paging/read-page.ts';
import { AddressBook } from '../area/addresses/address-book.ts';
import { PlaceSearchDto } from './place-search.dto.ts';
import { Places } from './places.service.ts';

const USUAL_MATCHES = 20;

@Controller('places/search')
@Allow('parent')
export class PlaceSearchController {
  constructor(
    private readonly places: Places,
    private readonly addressBook: AddressBook,
  ) {}

  @Get()
  async search(@Caller() parent: Member, @Query() query: PlaceSearchDto): Promise<Page<Address>> {
    const own = await this.places.list(parent.id, { limit: MAX_PLACES });
    const matches = await this.addressBook.search(query.q ?? '', own.items);
    return onlyPage(matches.slice(0, query.limit ?? USUAL_MATCHES));
  }
}
