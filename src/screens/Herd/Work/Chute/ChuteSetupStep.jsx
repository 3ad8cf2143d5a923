import { useState } from 'react';
import Button from '../../../../components/Button';
import ErrorNotice from '../../../../components/ErrorNotice';
import CheckRow from '../../../../components/forms/CheckRow';
import ListCard from '../../../../components/ListCard';
import Notice from '../../../../components/Notice';
import { startChuteSession } from '../../../../domain/herd/work/chuteSession';
import { useCommit } from '../../../../hooks/herd/useCommit';
import { useHerd } from '../../../../hooks/herd/useHerd';
import StepFrame from '../StepFrame';
import ProductSummary from '../Treatment/ProductSummary';

/** Sets the options of a chute session with `products` on `date`, and opens it. */
export default function ChuteSetupStep({ products, date, today, onStarted, ...frameProps }) {
  const { metadata } = useHerd();
  const { runCommit, isPending, errorMessage } = useCommit();
  const [hadOpenSession] = useState(Boolean(metadata.chuteSession));
  const [isCalvesOnly, setIsCalvesOnly] = useState(false);
  const [shouldCastrate, setShouldCastrate] = useState(false);

  const footer = (
    <>
      <ErrorNotice message={errorMessage} />
      <Button
        label="Start the chute"
        isLarge
        isBusy={isPending}
        onPress={() =>
          runCommit(startChuteSession, { products, date, isCalvesOnly, shouldCastrate }, onStarted)
        }
      />
    </>
  );
  return (
    <StepFrame {...frameProps} footer={footer}>
      {hadOpenSession ? (
        <Notice
          tone="water"
          message="This ends your open chute session"
          detail="The animals in it stay saved."
        />
      ) : null}
      <ListCard>
        <CheckRow
          icon="pricetag"
          title="Working calves"
          subtitle="A cow’s number finds her calf: 412 finds 412-27."
          isChecked={isCalvesOnly}
          onChange={setIsCalvesOnly}
        />
        <CheckRow
          icon="cut"
          title="Bull calves become steers"
          subtitle="You can keep any one a bull as he comes through."
          isChecked={shouldCastrate}
          onChange={setShouldCastrate}
        />
      </ListCard>
      <ProductSummary products={products} date={date} today={today} />
    </StepFrame>
  );
}
