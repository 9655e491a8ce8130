import {
  type AgentNote,
  ALERT_STATUSES,
  type AlertClosure,
  type AlertStatus,
  type DriverApproval,
  type DriverRejection,
  type RefundInput,
  SOS_STATUSES,
  type SosStatus,
  TEXT_RULES,
  TICKET_STATUSES,
  type TicketClosure,
  type TicketStatus,
  VERIFICATION_STATUSES,
  type VerificationStatus,
} from '@homebell/domain';
import { OmitType } from '@nestjs/swagger';
import {
  BooleanField,
  ChoiceField,
  DateField,
  IdField,
  IntegerField,
  TextField,
} from '../../common/input/field.decorators.ts';
import { PageDto } from '../../common/paging/page.dto.ts';
import { RideFilterDto } from '../rides/ride.dto.ts';

const OPTIONAL = { optional: true };

export class NoteDto implements AgentNote {
  @TextField(TEXT_RULES.reason)
  note!: string;
}

export class SearchDto extends PageDto {
  @TextField({ ...TEXT_RULES.personName, required: false }, OPTIONAL)
  q?: string;
}

export class RideSpanDto extends OmitType(RideFilterDto, ['packageId', 'childId']) {}

export class SosFilterDto extends PageDto {
  @ChoiceField(SOS_STATUSES, OPTIONAL)
  status?: SosStatus;
}

export class AlertFilterDto extends PageDto {
  @ChoiceField(ALERT_STATUSES, OPTIONAL)
  status?: AlertStatus;
}

export class AlertClosureDto extends NoteDto implements AlertClosure {
  @BooleanField()
  reachedParent!: boolean;
}

export class DriverFilterDto extends SearchDto {
  @ChoiceField(VERIFICATION_STATUSES, OPTIONAL)
  status?: VerificationStatus;
}

export class DriverApprovalDto implements DriverApproval {
  @TextField(TEXT_RULES.reference)
  version!: string;

  @DateField()
  backgroundCheckDate!: string;
}

export class DriverRejectionDto extends NoteDto implements DriverRejection {
  @TextField(TEXT_RULES.reference)
  version!: string;
}

export class TicketFilterDto extends PageDto {
  @ChoiceField(TICKET_STATUSES, OPTIONAL)
  status?: TicketStatus;
}

export class TicketClosureDto implements TicketClosure {
  @IdField()
  lastMessageId!: string;
}

export class RefundDto extends NoteDto implements RefundInput {
  @IdField(OPTIONAL)
  id?: string;

  @IntegerField({ min: 1, max: Number.MAX_SAFE_INTEGER })
  amountMinor!: number;
}
