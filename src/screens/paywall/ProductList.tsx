import { useTranslation } from 'react-i18next';
import type { Product, ProductId } from '../../ports/purchases';
import { Card } from '../../ui/Card';
import { OptionList } from '../../ui/dialogs/OptionDialog';

interface ProductListProps {
  products: readonly Product[];
  selectedId: ProductId;
  onSelect: (productId: ProductId) => void;
}

export function ProductList({ products, selectedId, onSelect }: ProductListProps) {
  const { t } = useTranslation();
  const options = products.map(({ id, displayPrice }) => ({
    value: id,
    label: t(`plan.names.${id}`),
    description: t(`paywall.prices.${id}`, { price: displayPrice }),
  }));
  return (
    <Card isList>
      <OptionList
        title={t('common.pro')}
        options={options}
        value={selectedId}
        onSelect={onSelect}
      />
    </Card>
  );
}
