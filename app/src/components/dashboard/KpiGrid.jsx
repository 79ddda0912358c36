import { useNavigation } from '@react-navigation/native';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { SPACE } from '../../constants/layout';
import { PLAIN_KPIS } from '../../wording/kpis';
import KpiTile from './KpiTile';

const LARGE_TEXT_FROM = 1.3;

const KpiGrid = ({ dashboard }) => {
    const navigation = useNavigation();
    const flexBasis = useWindowDimensions().fontScale >= LARGE_TEXT_FROM ? '100%' : '45%';
    return (
        <View style={styles.grid}>
            {PLAIN_KPIS.filter((kpi) => kpi in dashboard.kpis).map((kpi) => (
                <View key={kpi} style={[styles.cell, { flexBasis }]}>
                    <KpiTile
                        name={kpi}
                        dashboard={dashboard}
                        onPress={() => navigation.navigate('Kpi', { projectId: dashboard.project.id, kpi })}
                    />
                </View>
            ))}
        </View>
    );
};

const styles = StyleSheet.create({
    grid: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACE.sm },
    cell: { flexGrow: 1 },
});

export default KpiGrid;
