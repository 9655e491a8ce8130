import { Module } from '@nestjs/common';
import { AddressBook } from './address-book.ts';

@Module({ providers: [AddressBook], exports: [AddressBook] })
export class AddressesModule {}
